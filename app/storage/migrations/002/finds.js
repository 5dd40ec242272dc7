export const FIND_STATEMENTS = [];
