import { Y_AXIS, toVector, type Triple } from '../geometry/math';
import { createCylinder } from '../geometry/primitives';
import type { Anchor } from './anchors';
import { createBand } from './bands';
import { createPost } from './benches';
import { createPart } from './components';
import { moveParts } from './moveProp';
import type { Prop } from './types';

const POST = { halfWidthCm: 2.6, aboveAnchorCm: 10 };
const KNOT = { radiusCm: 4.2, halfLengthCm: 2, roundingCm: 1 };

interface AnchoredBandOptions {
  anchorCm: Triple;
  /** One straight strand runs from anchorCm to each end. */
  ends: Anchor[];
}

/** A band that is tied to an upright post at anchorCm. */
export function createAnchoredBand({
  anchorCm,
  ends,
}: AnchoredBandOptions): Prop {
  const props = [
    createBandPost(anchorCm),
    ...ends.map(end => createBand({ anchors: [anchorCm, end] })),
  ];
  return skeleton => props.flatMap(prop => prop(skeleton));
}

/** An upright post with the knot of a band at anchorCm. */
export function createBandPost(anchorCm: Triple): Prop {
  const [xCm, yCm, zCm] = anchorCm;
  const post = createPost(zCm, {
    heightCm: yCm + POST.aboveAnchorCm,
    halfWidthCm: POST.halfWidthCm,
  });
  const knot = createCylinder(toVector(anchorCm), KNOT, toVector(Y_AXIS));
  return () => [
    ...moveParts(post, { offsetCm: [xCm, 0, 0] }),
    createPart('accent', knot),
  ];
}
