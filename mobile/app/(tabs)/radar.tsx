export { RadarScreen as default } from '@/ui/radar/RadarScreen';
