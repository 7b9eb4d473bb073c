export { PlaceLink as default } from '@/components/shell/PlaceLink';
