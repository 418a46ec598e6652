export { AlertsScreen as default } from '@/ui/alerts/AlertsScreen';
