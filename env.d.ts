// expo-env.d.ts has the same reference, but a fresh clone lacks that generated file.
/// <reference types="expo/types" />

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
  }
}
