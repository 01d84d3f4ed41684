export { LoyaltyScreen as default } from '../../components/loyalty/LoyaltyScreen';
