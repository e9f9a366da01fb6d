export { PaywallScreen as default } from '@/features/entitlements/paywall-screen';
