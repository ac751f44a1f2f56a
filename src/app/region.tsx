export { RegionScreen as default } from "@/components/region/region-screen";
