export { LicencesView as default } from "@/features/legal/components/LicencesView";
