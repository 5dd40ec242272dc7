export const FIND_QUERY_STATEMENTS = [];
