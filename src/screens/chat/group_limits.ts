export const MAX_MEMBER_COUNT = 20;
export const MAX_GROUP_NAME_LENGTH = 60;
