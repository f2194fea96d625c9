// Types the modules that are generated in build/, so that tsc also passes before the first build.
declare module '*/build/dataset' {
  import type { Dataset } from '@/domain/dataset';

  export const dataset: Dataset;
}

declare module '*/build/sample-dataset' {
  import type { Dataset } from '@/domain/dataset';

  export const dataset: Dataset;
}
