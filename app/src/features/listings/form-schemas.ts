export const formSchemas = {}; // UNWRITTEN
