export { CrashView as ErrorBoundary } from "@/features/root/components/CrashView";
export { RootView as default } from "@/features/root/components/RootView";

/** A screen opened by a link has the home screen behind it. */
export const unstable_settings = { anchor: "index" };
