export { HousingScreen as default } from '@/components/housing/HousingScreen';
