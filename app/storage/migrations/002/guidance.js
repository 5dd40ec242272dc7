export const GUIDANCE_STATEMENTS = [];
