export { PrivacyView as default } from "@/features/legal/components/PrivacyView";
