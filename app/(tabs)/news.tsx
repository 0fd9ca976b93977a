export { Screen as default } from '@/components/ui/Screen';
