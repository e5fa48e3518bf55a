export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;

export const MAX_BLOCK_COUNT = 200;
export const MAX_SET_COUNT = 20;
export const MAX_ROUND_COUNT = 20;
export const MAX_SUPERSET_SIZE = 4;
export const MAX_CIRCUIT_SIZE = 20;

export const MAX_REPS = 9999;
export const MAX_WEIGHT_KG = 1000;
export const MAX_TIME_SEC = 24 * 60 * 60;
export const MAX_DISTANCE_KM = 1000;
export const MAX_REST_SEC = 600;
