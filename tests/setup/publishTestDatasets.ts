import { publishAllIslands } from '../../dev/publishAllIslands';
import { TEST_DATE } from '../harness/testClock';

void publishAllIslands(process.argv[2], TEST_DATE);
