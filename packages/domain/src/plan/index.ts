export * from './draw-plan';
export * from './draw-shape';
export * from './drawing';
export * from './geometry';
export * from './ink';
export * from './markers';
export { PLAN_COLOURS } from './pens';
export { circlePath, smoothPath } from './paths';
