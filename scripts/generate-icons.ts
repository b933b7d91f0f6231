// npm run generate:icons -- [name of a newly used icon ...]
import { writeIconFont } from './iconFont';

await writeIconFont(process.argv.slice(2));
