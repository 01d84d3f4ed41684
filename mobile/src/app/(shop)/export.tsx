export { ExportScreen as default } from '../../components/statistics/ExportScreen';
