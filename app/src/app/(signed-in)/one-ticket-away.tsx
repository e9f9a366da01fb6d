export { OneTicketAwayScreen as default } from '@/features/saved-searches/one-ticket-away-screen';
