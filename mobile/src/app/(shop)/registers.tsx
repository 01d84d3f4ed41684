export { RegistersScreen as default } from '../../components/registers/RegistersScreen';
