import { useReducer } from 'react';

function toggleMember(members: ReadonlySet<string>, member: string): ReadonlySet<string> {
  const toggledMembers = new Set(members);
  if (!toggledMembers.delete(member)) toggledMembers.add(member);
  return toggledMembers;
}

/** Returns a set that starts empty, and a stable function that adds or removes one member. */
export function useToggleSet(): [ReadonlySet<string>, (member: string) => void] {
  return useReducer(toggleMember, new Set<string>());
}
