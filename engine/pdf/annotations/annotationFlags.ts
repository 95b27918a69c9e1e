/** ISO 32000-2, table 167. */
export const ANNOTATION_FLAGS = { hidden: 2, print: 4, noRotate: 16, noView: 32, readOnly: 64 };
