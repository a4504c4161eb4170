import { mayCall, type Caller } from '@pabal/contract/core/endpoint';
import { usePathname } from 'expo-router';
import { useIdentity } from '@/src/api/session';
import { useCounts } from '@/src/home/use-counts';
import type { ShellString } from './strings';

interface Destination {
  name: ShellString;
  href: string;
  for: Caller;
}

interface SectionPlan {
  name: ShellString;
  icon: 'home' | 'mail' | 'briefcase' | 'folder-open' | 'grid';
  hue: string;
  /** Its own page. Without one, it opens its first destination. */
  page?: Omit<Destination, 'name'>;
  destinations: Destination[];
  /** Other routes that light it. */
  also: string[];
}

const plans: SectionPlan[] = [
  {
    name: 'home',
    icon: 'home',
    hue: '#00FFFF',
    page: { href: '/', for: 'member' },
    destinations: [{ name: 'notices', href: '/notices', for: 'staff' }],
    also: ['/notifications'],
  },
  {
    name: 'messages',
    icon: 'mail',
    hue: '#B98BFF',
    page: { href: '/messages', for: 'member' },
    destinations: [],
    also: [],
  },
  {
    name: 'work',
    icon: 'briefcase',
    hue: '#FFD700',
    destinations: [
      { name: 'approvals', href: '/approvals', for: 'staff' },
      { name: 'tasks', href: '/tasks', for: 'member' },
      { name: 'workLogs', href: '/work-logs', for: 'staff' },
      { name: 'schedule', href: '/schedule', for: 'staff' },
      { name: 'salesProgress', href: '/sales-progress', for: 'manager' },
    ],
    also: ['/projects'],
  },
  {
    name: 'documents',
    icon: 'folder-open',
    hue: '#5CC8FF',
    destinations: [
      { name: 'archive', href: '/documents', for: 'staff' },
      { name: 'transfers', href: '/transfers', for: 'member' },
      { name: 'drive', href: '/drive', for: 'member' },
      { name: 'fileRoom', href: '/file-room', for: 'staff' },
    ],
    also: ['/files'],
  },
  {
    name: 'more',
    icon: 'grid',
    hue: '#FF6B6B',
    page: { href: '/more', for: 'member' },
    destinations: [
      { name: 'communities', href: '/communities', for: 'member' },
      { name: 'faxSms', href: '/fax-sms', for: 'staff' },
      { name: 'contacts', href: '/contacts', for: 'staff' },
      { name: 'members', href: '/members', for: 'admin' },
      { name: 'departments', href: '/departments', for: 'admin' },
    ],
    also: [],
  },
];

/** The navigation as this member sees it, with what is open and what waits. */
export function useSections() {
  const { role } = useIdentity().member;
  const { waiting, unused } = useCounts();
  const root = `/${usePathname().split('/')[1] ?? ''}`;
  const isShown = (place: Omit<Destination, 'name'>) =>
    mayCall(role, place.for) && (place.href === root || !unused.includes(place.href));

  return plans.flatMap(({ page, destinations, also, ...section }) => {
    const places = [...(page ? [page] : []), ...destinations].filter(isShown);
    const [first] = places;
    if (!first) return [];
    return {
      ...section,
      href: first.href,
      isActive: also.includes(root) || places.some((place) => place.href === root),
      count: places.reduce((sum, place) => sum + (waiting[place.href] ?? 0), 0),
      destinations: destinations
        .filter(isShown)
        .map((place) => ({ ...place, isActive: place.href === root, count: waiting[place.href] })),
    };
  });
}

export type Section = ReturnType<typeof useSections>[number];
