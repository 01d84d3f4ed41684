export { PriceListScreen as default } from '../../../components/priceLists/PriceListScreen';
