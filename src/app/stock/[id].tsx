export { CableTypeScreen as default } from '@/features/stock/cable-type/CableTypeScreen';
