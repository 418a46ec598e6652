export { PlacesScreen as default } from '@/ui/places/PlacesScreen';
