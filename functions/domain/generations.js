export const GENERATIONS = Object.freeze(['WOOD', 'OLD', 'METAL', 'BURST', 'X']);
