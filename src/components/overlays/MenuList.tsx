import type { ReactElement } from 'react';
import { accent, colors } from '../../constants/theme';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import type { DialogContent } from './DialogContext';
import { SheetFrame } from './SheetFrame';
import { SheetPage } from './SheetPage';

interface MenuListProps {
  content: DialogContent;
  onClose: (optionIndex: number | null) => void;
}

export function MenuList({ content, onClose }: MenuListProps): ReactElement {
  return (
    <SheetFrame>
      <SheetPage title={content.title} onClose={() => onClose(null)}>
        <ListCard>
          {content.options.map(
            ({ label, subtitle, icon, variant, isSelected }, index) => {
              const color =
                variant === 'destructive' ? colors.destructive : colors.text;
              return (
                <ListRow
                  key={label}
                  role={isSelected === undefined ? 'button' : 'radio'}
                  isChecked={isSelected}
                  title={label}
                  titleVariant="body"
                  subtitle={subtitle}
                  titleColor={color}
                  leading={icon && <Icon name={icon} color={color} />}
                  trailing={
                    isSelected ? (
                      <Icon name="check" color={accent.color} />
                    ) : null
                  }
                  onPress={() => onClose(index)}
                />
              );
            },
          )}
        </ListCard>
      </SheetPage>
    </SheetFrame>
  );
}
