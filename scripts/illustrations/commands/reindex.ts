// Usage: npm run illustrations:index
import { writeAssetIndex } from '../output/assetIndex';

void writeAssetIndex();
