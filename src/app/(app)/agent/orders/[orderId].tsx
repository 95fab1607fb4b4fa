export { AgentOrderScreen as default } from '@/screens/agent/agent_order_screen';
