import { usePermittedDestinations, type Destination } from './useDestinations';
import type { Tone } from '../../theme/palettes';
import { formatCount } from '../../utils/text';
import { useLowStockCount } from '../inventory/useLowStockCount';
import { useUnreadAlertCount } from '../notifications/useUnreadAlertCount';
import { useRecords } from '../records/useRecords';
import { useSchedulesDueCount } from '../schedules/useSchedulesDueCount';
import { useSyncSummary } from '../sync/useSyncSummary';
import { usePendingRequestCount } from '../workRequests/usePendingRequestCount';

export type MenuTile = Destination & { tone: Tone; summary: string };

export function useMenuTiles(): MenuTile[] {
  const lowStockCount = useLowStockCount();
  const dueScheduleCount = useSchedulesDueCount();
  const requestCount = usePendingRequestCount();
  const unreadCount = useUnreadAlertCount();
  const memberCount = useRecords('members').filter(({ isActive }) => isActive).length;
  const syncSummary = useSyncSummary();

  return usePermittedDestinations<MenuTile>([
    {
      routeName: 'Inventory',
      label: 'Inventory',
      icon: 'cog',
      tone: 'orange',
      summary: lowStockCount ? `${lowStockCount} low on stock` : 'Parts and stock',
    },
    {
      routeName: 'ScheduleList',
      label: 'Schedules',
      icon: 'repeat',
      tone: 'blue',
      access: 'manager',
      summary: dueScheduleCount ? `${dueScheduleCount} due this week` : 'Preventive work',
    },
    {
      routeName: 'Planner',
      label: 'Planner',
      icon: 'calendar',
      tone: 'green',
      access: 'manager',
      summary: 'The week ahead',
    },
    {
      routeName: 'WorkRequestList',
      label: 'Requests',
      icon: 'file-tray',
      tone: 'amber',
      access: 'manager',
      summary: requestCount ? `${requestCount} to review` : 'From anyone on site',
    },
    {
      routeName: 'Reports',
      label: 'Reports',
      icon: 'bar-chart',
      tone: 'violet',
      access: 'manager',
      summary: 'Results and costs',
    },
    {
      routeName: 'Insights',
      label: 'Insights',
      icon: 'pulse',
      tone: 'orange',
      access: 'manager',
      summary: 'Assets to watch',
    },
    {
      routeName: 'Team',
      label: 'Team',
      icon: 'people',
      tone: 'green',
      access: 'manager',
      summary: memberCount ? formatCount(memberCount, 'member') : 'Members and invites',
    },
    {
      routeName: 'InspectionTemplateList',
      label: 'Templates',
      icon: 'list',
      tone: 'amber',
      access: 'manager',
      summary: 'For inspections',
    },
    {
      routeName: 'Alerts',
      label: 'Alerts',
      icon: 'notifications',
      tone: 'red',
      summary: unreadCount ? `${unreadCount} unread` : 'Your updates',
    },
    {
      routeName: 'Import',
      label: 'Import',
      icon: 'document-text',
      tone: 'violet',
      access: 'manager',
      summary: 'From a spreadsheet',
    },
    { ...syncSummary, routeName: 'PendingChanges', label: 'Your changes', summary: syncSummary.label },
    {
      routeName: 'OrganisationSettings',
      label: 'Organisation',
      icon: 'business',
      tone: 'blue',
      access: 'admin',
      summary: 'Sites, limit, ERP',
    },
    { routeName: 'Settings', label: 'Settings', icon: 'settings', tone: 'grey', summary: 'Profile and sync' },
  ]);
}
