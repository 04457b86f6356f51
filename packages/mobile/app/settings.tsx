export { SettingsView as default } from "@/features/settings/components/SettingsView";
