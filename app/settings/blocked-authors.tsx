export { BlockedAuthorsScreen as default } from '@/components/feed/BlockedAuthorsScreen';
