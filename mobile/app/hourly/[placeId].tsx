export { HourlyScreen as default } from '@/ui/hourly/HourlyScreen';
