export const SUPERVISOR_ROLES = ["HEAD", "ADMIN"];
export const ADMIN_ROLES = ["ADMIN"];

/** Returns true when `user` may open a route, tile or menu entry. No `roles` means everyone. */
export const isAllowed = (user, { roles }) => roles?.includes(user.role) ?? true;

export const isSupervisor = user => SUPERVISOR_ROLES.includes(user.role);

export const isAdmin = user => ADMIN_ROLES.includes(user.role);
