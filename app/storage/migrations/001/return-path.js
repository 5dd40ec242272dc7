export const RETURN_STATEMENTS = [];
