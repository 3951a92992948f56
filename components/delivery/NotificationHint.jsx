import { useRemembered } from '../../context/CommunityContext';
import { PermissionAdvice } from './PermissionAdvice';
import { usePermission } from './usePermission';

export function NotificationHint() {
  const permission = usePermission();
  const [dismissedFor, dismiss] = useRemembered('notificationHintDismissed');
  if (permission === 'unavailable' || permission === dismissedFor) return null;
  return <PermissionAdvice permission={permission} onDismiss={() => dismiss(permission)} />;
}
