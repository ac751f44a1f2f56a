/** Returns `roles` followed by `role`, unless `role` is null or already present. */
export function appendRole(roles: readonly string[], role: string | null): readonly string[] {
  return role === null || roles.includes(role) ? roles : [...roles, role];
}

export function formatRoles(roles: readonly string[]): string {
  return roles.join(", ");
}
