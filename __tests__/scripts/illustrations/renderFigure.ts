import { createMuscleAtlas } from '../../../scripts/illustrations/body/muscleAtlas';
import { renderExercise } from '../../../scripts/illustrations/render/renderExercise';

const RENDER_SIZE_PX = 96;
const ATLAS = createMuscleAtlas();
const STANDING_FIGURE = {
  slug: 'figure',
  basePose: 'standing',
  camera: { yawDeg: 0 },
  primaryMuscles: ['quads'],
  keyPoses: [{}],
};

/** Renders a small front view of a standing figure, with overrides applied. */
export function renderFigure(overrides = {}) {
  return renderExercise(
    { ...STANDING_FIGURE, ...overrides },
    ATLAS,
    RENDER_SIZE_PX,
  );
}
