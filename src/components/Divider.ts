// Paper's Babel plugin rewrites only imports: `export … from` would bundle all of Paper.
import { Divider } from 'react-native-paper';

export { Divider };
