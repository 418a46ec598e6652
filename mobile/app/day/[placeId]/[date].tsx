export { DayScreen as default } from '@/ui/day/DayScreen';
