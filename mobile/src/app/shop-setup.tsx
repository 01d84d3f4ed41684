export { ShopSetupScreen as default } from '../components/shop/ShopSetupScreen';
