export const notificationMutations = {};
