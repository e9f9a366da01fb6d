export const INVITATION_LIFE_DAYS = 14;

/** Members and unanswered invitations together. */
export const MAX_TEAM_SIZE = 250;

export const invitationPath = (id: string) => `/join/${id}`;
