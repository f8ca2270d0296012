import { writeAssetIndex } from './assetIndex';

writeAssetIndex();
