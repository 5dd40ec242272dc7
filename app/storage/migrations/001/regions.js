export const REGION_STATEMENTS = [];
