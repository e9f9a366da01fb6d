// UNWRITTEN
export const formSchemas = {};
