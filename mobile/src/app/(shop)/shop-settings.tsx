export { ShopSettingsScreen as default } from '../../components/shop/ShopSettingsScreen';
