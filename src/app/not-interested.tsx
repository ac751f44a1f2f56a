export { NotInterestedScreen as default } from "@/components/recommendations/not-interested-screen";
