import type { Athlete } from '../records';
import { groupsOf } from './groups';

export type RosterFilter = 'all' | 'archived' | { group: string };

export interface RosterView<Member> {
  /** The filter in force: one that nobody is left in gives way to "all". */
  filter: RosterFilter;
  members: Member[];
  groups: string[];
  hasArchived: boolean;
}

export function viewRoster<Member extends Athlete>(
  athletes: readonly Member[],
  wanted: RosterFilter,
): RosterView<Member> {
  const active = athletes.filter(({ archived }) => !archived);
  const matching =
    wanted === 'archived'
      ? athletes.filter(({ archived }) => archived)
      : active.filter(({ groups }) => wanted === 'all' || groups.includes(wanted.group));
  return {
    filter: matching.length > 0 ? wanted : 'all',
    members: matching.length > 0 ? matching : active,
    groups: groupsOf(active).map(({ name }) => name),
    hasArchived: active.length < athletes.length,
  };
}
