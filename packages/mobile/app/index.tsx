export { HomeView as default } from "@/features/home/components/HomeView";
