export * from './changes';
export { GRID, SNAP, takesText, withText } from './new-shapes';
export { canTurn, grownBy, handlesOf, movedBy, turned } from './reshape';
export * from './tools';
export * from './viewport';
