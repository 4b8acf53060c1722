export const ROLE_NAMES = { owner: 'Owner', admin: 'Admin', staff: 'Staff' };
